const mark = require('@firstfans/mobile/src/theme/brandMark.json');

const SIDE = Number(mark.viewBox.split(' ')[2]);
const HALF = SIDE / 2;

const DISC = `
  <path android:fillColor="@color/ground" android:pathData="M0 ${HALF}a${HALF} ${HALF} 0 1 0 ${SIDE} 0a${HALF} ${HALF} 0 1 0 -${SIDE} 0Z" />`;

const vector = ({ size, scale, color = '@color/gold', behind = '' }) =>
  `<!-- Drawn from brandMark.json by the brand script. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${size}dp"
  android:height="${size}dp"
  android:viewportWidth="${SIDE}"
  android:viewportHeight="${SIDE}">${behind}
  <group android:pivotX="${HALF}" android:pivotY="${HALF}" android:scaleX="${scale}" android:scaleY="${scale}">
    <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${mark.path}" />
  </group>
</vector>
`;

/** Each vector drawable, by its path under res/. */
const ANDROID_ART = {
  // A launcher may crop all but the middle 66 of these 108 dp.
  'drawable/ic_launcher_foreground.xml': vector({ size: 108, scale: 0.53 }),
  'drawable/ic_notification.xml': vector({ size: 24, scale: 0.96, color: '#FFFFFF' }),
  // For Android 7, which has no adaptive icons.
  'mipmap-anydpi/ic_launcher.xml': vector({ size: 48, scale: 0.78, behind: DISC }),
};

module.exports = { ANDROID_ART };
