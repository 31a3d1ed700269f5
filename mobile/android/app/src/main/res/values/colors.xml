<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand_blue">#2563EB</color>
    <color name="brand_navy">#1E3A8A</color>
</resources>
