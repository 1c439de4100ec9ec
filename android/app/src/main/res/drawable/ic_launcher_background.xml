<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#0068C9" android:endColor="#2FC9DC" />
</shape>
