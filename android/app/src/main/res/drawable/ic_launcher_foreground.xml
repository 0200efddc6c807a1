<!-- The mark of assets/brand/logo.svg, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="78"
  android:viewportHeight="78">
  <group
    android:translateX="15"
    android:translateY="15">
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
