<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg, centred in the 66dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1520"
  android:viewportHeight="1520">
  <group
    android:translateX="248"
    android:translateY="248">
    <path
      android:fillColor="#ffffff"
      android:pathData="M254,712 H758 A30,30 0 0 1 788,742 V774 A30,30 0 0 1 758,804 H254 A30,30 0 0 1 224,774 V742 A30,30 0 0 1 254,712 Z" />
    <path
      android:fillColor="#ffffff"
      android:pathData="M442,598 H758 A30,30 0 0 1 788,628 V660 A30,30 0 0 1 758,690 H442 A30,30 0 0 1 412,660 V628 A30,30 0 0 1 442,598 Z" />
    <path
      android:fillColor="#ffffff"
      android:pathData="M630,484 H758 A30,30 0 0 1 788,514 V546 A30,30 0 0 1 758,576 H630 A30,30 0 0 1 600,546 V514 A30,30 0 0 1 630,484 Z" />
    <path
      android:pathData="M322,384 L462,524 L738,248"
      android:strokeColor="#ffffff"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="100" />
  </group>
</vector>
