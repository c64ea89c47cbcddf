const fs = require('node:fs');
const mark = require('@firstfans/mobile/src/theme/brandMark.json');
const { Colors, Fonts } = require('@firstfans/mobile/src/theme/theme');

const font = fs.readFileSync(
  require.resolve(`@firstfans/mobile/assets/fonts/${Fonts.extraBold}.ttf`),
  'base64',
);

const SHEEN = `<linearGradient id="sheen" x2="0.6" y2="1">
  <stop style="stop-color: color-mix(in srgb, ${Colors.gold} 70%, white)" />
  <stop offset="0.5" stop-color="${Colors.gold}" />
  <stop offset="1" style="stop-color: color-mix(in srgb, ${Colors.gold} 50%, darkorange)" />
</linearGradient>`;

const drawMark = (width, fill) =>
  `<svg viewBox="${mark.viewBox}" width="${width}">${SHEEN}
    <path fill="${fill}" fill-rule="evenodd" d="${mark.path}" />
  </svg>`;

const picture = (width, height, style, content) => ({
  width,
  height,
  html: `<style>
      @font-face { font-family: Brand; src: url(data:font/ttf;base64,${font}) }
      body { margin: 0 }
      main { display: flex; align-items: center; justify-content: center; height: 100vh; ${style} }
    </style>
    <main>${content}</main>`,
});

const icon = (background, fill) =>
  picture(1024, 1024, `background: ${background}`, drawMark(800, fill));

const launchMark = (scale) => picture(120 * scale, 120 * scale, '', drawMark('100%', Colors.gold));

const IOS = 'mobile/ios/FirstFans/Images.xcassets';

/** Each PNG as `{ width, height, html }`, by its path in the repository. */
const PICTURES = {
  [`${IOS}/AppIcon.appiconset/icon.png`]: icon(
    `radial-gradient(circle at 30% 10%, ${Colors.floating}, ${Colors.ground} 80%), ${Colors.ground}`,
    'url(#sheen)',
  ),
  [`${IOS}/AppIcon.appiconset/icon-tinted.png`]: icon('black', 'white'),
  [`${IOS}/LaunchMark.imageset/mark@2x.png`]: launchMark(2),
  [`${IOS}/LaunchMark.imageset/mark@3x.png`]: launchMark(3),
  'docs/images/wordmark.png': picture(
    840,
    220,
    `gap: 32px; border-radius: 44px; background: ${Colors.ground}; font: 124px Brand`,
    `${drawMark(148, 'url(#sheen)')}
    <div style="color: ${Colors.text}">First<span style="color: ${Colors.gold}">Fans</span></div>`,
  ),
};

module.exports = { PICTURES };
