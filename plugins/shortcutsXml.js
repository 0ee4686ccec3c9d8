// A shortcut's id is also its link, since Assistant puts the id of the matched one in {feature}.
// The labels, phrases and icons are resources of modules/system-bridge.
const shortcut = (id, packageName) => `
  <shortcut
    android:shortcutId="${id}"
    android:icon="@drawable/shortcut_${id}"
    android:shortcutShortLabel="@string/shortcut_${id}"
    android:shortcutLongLabel="@string/shortcut_${id}_long">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="liftling://${id}"
      android:targetPackage="${packageName}"
      android:targetClass="com.liftling.systembridge.ShortcutActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_${id}_phrases" />
    </capability-binding>
  </shortcut>`;

/** Android's static shortcuts, which have to spell out the app's package name. */
module.exports = (packageName) => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="liftling://{feature}" />
      <parameter
        android:name="feature"
        android:key="feature"
        android:required="true"
        app:shortcutMatchRequired="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="liftling://home" />
    </intent>
  </capability>
${shortcut("start", packageName)}
${shortcut("today", packageName)}
</shortcuts>
`;
