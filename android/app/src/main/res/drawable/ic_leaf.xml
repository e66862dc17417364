<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:strokeColor="#563490"
        android:strokeWidth="2.5"
        android:pathData="M41,32h26a8,8 0 0 1 8,8v28a8,8 0 0 1 -8,8h-26a8,8 0 0 1 -8,-8v-28a8,8 0 0 1 8,-8z" />
    <path
        android:fillColor="#563490"
        android:pathData="M41,32h26a8,8 0 0 1 8,8v5h-42v-5a8,8 0 0 1 8,-8z" />
    <path
        android:strokeColor="#221A2E"
        android:strokeWidth="4.2"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:pathData="M42.5,55.5l5,-3.5v17M64.5,52h-8.5l-0.8,7.6c5,-2.4 10.3,-0.4 10.3,4.4c0,5 -6.2,6.5 -10.8,3.6" />
</vector>
