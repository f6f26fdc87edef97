<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="#FFFFFF" android:pathData="M11.5,18h3a1.5,1.5 0 0 1 1.5,1.5v14a1.5,1.5 0 0 1 -1.5,1.5h-3a1.5,1.5 0 0 1 -1.5,-1.5v-14a1.5,1.5 0 0 1 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M19.5,21h3a1.5,1.5 0 0 1 1.5,1.5v11a1.5,1.5 0 0 1 -1.5,1.5h-3a1.5,1.5 0 0 1 -1.5,-1.5v-11a1.5,1.5 0 0 1 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:pathData="M9.25,37h29.5a1.25,1.25 0 0 1 1.25,1.25v0a1.25,1.25 0 0 1 -1.25,1.25h-29.5a1.25,1.25 0 0 1 -1.25,-1.25v-0a1.25,1.25 0 0 1 1.25,-1.25z" />
        <group android:pivotX="32" android:pivotY="18" android:rotation="20">
            <path android:fillColor="#FFFFFF" android:pathData="M30.5,9h3.5a1.5,1.5 0 0 1 1.5,1.5v15a1.5,1.5 0 0 1 -1.5,1.5h-3.5a1.5,1.5 0 0 1 -1.5,-1.5v-15a1.5,1.5 0 0 1 1.5,-1.5z" />
        </group>
    </group>
</vector>
