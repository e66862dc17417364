<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/icon_ground" />
        </shape>
    </item>
    <item android:drawable="@drawable/ic_leaf" />
</layer-list>
