<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFF"
    android:fillType="evenOdd"
    android:pathData="M3,3 H21 V19 L18,22 L15,19 L12,22 L9,19 L6,22 L3,19 Z M9,7 L16.5,11.5 L9,16 Z" />
</vector>
