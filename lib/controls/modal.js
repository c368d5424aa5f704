/** react-native-modal, which builds some 60 animations when it is first loaded. */
export default function Modal(props) {
  // eslint-disable-next-line global-require, no-undef -- so that starting need not wait
  const Loaded = require('react-native-modal').default;
  return <Loaded {...props} />;
}
