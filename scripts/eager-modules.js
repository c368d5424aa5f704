// V8 compiles a function in parentheses as its script arrives, off the main
// thread. Any other waits for its first call, and is then parsed a second time.
const {parse} = require('acorn');

const NAME = 'EagerModules';
const LEAST_LENGTH = 2000;

function withEagerModules(code) {
  const [call] = parse(code, {ecmaVersion: 'latest'}).body.slice(-1);
  const modules = call?.expression?.arguments?.[0]?.elements?.[1]?.properties;
  return (modules ?? [])
    .map(({value}) => value)
    .filter(({start, end}) => end - start > LEAST_LENGTH)
    .reduceRight(
      (text, {start, end}) =>
        `${text.slice(0, start)}(${text.slice(start, end)})${text.slice(end)}`,
      code,
    );
}

/** A webpack plugin. It follows the minifier, which drops such parentheses. */
module.exports = ({hooks, webpack: {Compilation, sources}}) => {
  const stage = Compilation.PROCESS_ASSETS_STAGE_OPTIMIZE_INLINE;
  hooks.compilation.tap(NAME, (compilation) =>
    compilation.hooks.processAssets.tap({name: NAME, stage}, (assets) => {
      for (const [file, asset] of Object.entries(assets)) {
        if (file.endsWith('.js')) {
          const code = withEagerModules(asset.source().toString());
          compilation.updateAsset(file, new sources.RawSource(code));
        }
      }
    }),
  );
};
