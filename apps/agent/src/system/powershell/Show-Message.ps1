$ErrorActionPreference = 'Stop'
Add-Type -AssemblyName System.Windows.Forms

# The owner window keeps the message above other windows.
$owner = New-Object System.Windows.Forms.Form -Property @{ TopMost = $true }
[System.Windows.Forms.MessageBox]::Show($owner, $env:NEARHAND_BODY, $env:NEARHAND_TITLE) | Out-Null
