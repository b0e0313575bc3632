<?xml version="1.0" encoding="utf-8"?>
<!-- The van of docs/images/logo.svg, scaled into the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M37.5,30 H78 a4,4 0 0 1 4,4 v25 a3,3 0 0 1 -3,3 H75.5 a8.5,8.5 0 0 0 -17,0 H37.5 a8.5,8.5 0 0 0 -17,0 H17 a3,3 0 0 1 -3,-3 v-6.6 a5,5 0 0 1 3.2,-4.7 L24,45 l8.7,-12.5 a5.8,5.8 0 0 1 4.8,-2.5 z M37.5,35 H43 a1,1 0 0 1 1,1 v8 a1,1 0 0 1 -1,1 H31 a0.8,0.8 0 0 1 -0.7,-1.3 l5.5,-7.8 a2,2 0 0 1 1.7,-0.9 z" />
        <path
            android:pathData="M24.8,62 a4.2,4.2 0 0 1 8.4,0 a4.2,4.2 0 0 1 -8.4,0 z M62.8,62 a4.2,4.2 0 0 1 8.4,0 a4.2,4.2 0 0 1 -8.4,0 z"
            android:strokeColor="#FACC15"
            android:strokeWidth="4.2" />
    </group>
</vector>
