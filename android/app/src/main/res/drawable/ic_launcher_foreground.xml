<!-- The paths of assets/logo.svg, centered in the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M13 49h13V37h13V25h12"
            android:strokeColor="#087475"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFA51F"
            android:pathData="M16 14.5v15l13-7.5z"
            android:strokeColor="#FFA51F"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
