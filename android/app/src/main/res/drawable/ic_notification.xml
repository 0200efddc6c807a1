<!-- The mark of assets/brand/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="36"
  android:viewportHeight="36">
  <group
    android:translateX="-6"
    android:translateY="-6">
    <path
      android:pathData="M9.5,22v5"
      android:strokeAlpha="0.55"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="4" />
    <path
      android:pathData="M16,17v15"
      android:strokeAlpha="0.75"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="4" />
    <path
      android:pathData="M22.5,26l5,6 11,-16"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="4" />
  </group>
</vector>
