<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/primary</item>
    <!-- Tints the text cursor and the selection handles. -->
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <!-- Visible between the launch screen and the first React Native frame. -->
    <item name="android:windowBackground">@color/launch_background</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <!-- Android 11 and earlier. -->
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <!-- Android 12 and later. -->
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
  </style>
</resources>
