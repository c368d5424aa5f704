import Head from 'next/head';
import {useLayoutEffect, useState} from 'react';
import {flushSync} from 'react-dom';

import App from '../App';

export default function Page() {
  // The app needs a browser, so it stays out of the prerender.
  const [isShown, setShown] = useState(false);
  useLayoutEffect(() => {
    setShown(true);
    // A closing audience window must let go of its opener's stores and camera.
    const leave = ({persisted}) => {
      const isAudience = window.opener && window.location.hash;
      if (isAudience && !persisted) flushSync(() => setShown(false));
    };
    window.addEventListener('pagehide', leave);
    return () => window.removeEventListener('pagehide', leave);
  }, []);
  return (
    <>
      <Head>
        <title>Screen Annotation</title>
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover"
        />
      </Head>
      {isShown && <App />}
    </>
  );
}
