<?xml version="1.0" encoding="utf-8"?>
<!-- API 28 to 30: app files are copied by device transfer only. -->
<full-backup-content>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
