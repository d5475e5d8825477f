<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path android:pathData="M0,0 H108 V108 H0 Z">
    <aapt:attr name="android:fillColor">
      <gradient
        android:endX="90"
        android:endY="90"
        android:startX="18"
        android:startY="18"
        android:type="linear">
        <item android:color="#0f1e35" android:offset="0" />
        <item android:color="#1a2e4a" android:offset="0.5" />
        <item android:color="#1e3a5f" android:offset="1" />
      </gradient>
    </aapt:attr>
  </path>
</vector>
