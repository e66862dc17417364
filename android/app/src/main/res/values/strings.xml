<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Case Tracker</string>
    <string name="title_activity_main">Case Tracker</string>
    <string name="package_name" translatable="false">org.immigrationcasetracker.app</string>
    <string name="custom_url_scheme" translatable="false">org.immigrationcasetracker.app</string>
</resources>
