<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.8"
        android:scaleY="0.8"
        android:translateX="28.4"
        android:translateY="28.4">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,3 L56,11 V31 C56,45 46,56 32,61 C18,56 8,45 8,31 V11 Z M20.26,34.51 L26.26,24.01 A2,2 0 0 1 29.66,23.89 L35.81,33.11 L40.34,24.62 A4.5,4.5 0 1 1 43.87,26.50 L37.76,37.94 A2,2 0 0 1 34.34,38.11 L28.13,28.80 L23.74,36.49 A4.5,4.5 0 1 1 20.26,34.51 Z" />
    </group>
</vector>
