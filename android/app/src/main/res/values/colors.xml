<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#563490</color>
    <color name="ground">#F4F1F8</color>
    <color name="icon_ground">#EBE3F7</color>
</resources>
