<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Mi Caso</string>
    <string name="title_activity_main">Mi Caso</string>
</resources>
