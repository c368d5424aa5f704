// Files take their PostScript names, so one fontFamily serves every platform.
const {copyFileSync, mkdirSync} = require('node:fs');
const {join} = require('node:path');

const FONTS = {
  'Lora-Regular': 'lora/400Regular/Lora_400Regular',
  'JetBrainsMono-Regular': 'jetbrains-mono/400Regular/JetBrainsMono_400Regular',
  'Nunito-SemiBold': 'nunito/600SemiBold/Nunito_600SemiBold',
};

const folder = join(__dirname, '../assets/fonts');
mkdirSync(folder, {recursive: true});
for (const [name, source] of Object.entries(FONTS)) {
  copyFileSync(
    require.resolve(`@expo-google-fonts/${source}.ttf`),
    join(folder, `${name}.ttf`),
  );
}
