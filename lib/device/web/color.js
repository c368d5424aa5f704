// What `color` resolves to on the web. React Navigation imports it for headers
// and badges, which this app has none of, and it builds 700 converters on load.
// eslint-disable-next-line no-undef, global-require, import/no-extraneous-dependencies
export default (...values) => require('color/index')(...values);
