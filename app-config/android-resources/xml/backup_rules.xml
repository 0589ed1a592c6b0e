<?xml version="1.0" encoding="utf-8"?>
<!-- API 26 and 27 cannot distinguish device transfer from cloud backup, so nothing is copied. -->
<full-backup-content>
  <exclude domain="root" path="." />
  <exclude domain="file" path="." />
  <exclude domain="database" path="." />
  <exclude domain="sharedpref" path="." />
  <exclude domain="external" path="." />
</full-backup-content>
