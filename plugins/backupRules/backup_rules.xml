<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only included domains are backed up, so SecureStore's shared preferences are not. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
