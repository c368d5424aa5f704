import {audienceWindow} from './lib/device/displays';
import AudienceRoot from './lib/screens/shell/audience-root';
import Hosts from './lib/screens/shell/hosts';
import Main from './lib/screens/shell/main';
import Providers from './lib/screens/shell/providers';

export default function App() {
  if (audienceWindow) {
    return (
      <AudienceRoot displayKey={audienceWindow.key}>
        <Hosts />
      </AudienceRoot>
    );
  }
  return (
    <Providers paints>
      <Main />
      <Hosts />
    </Providers>
  );
}
