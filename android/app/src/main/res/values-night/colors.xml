<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#C9B0F5</color>
    <color name="ground">#17131D</color>
</resources>
