$ErrorActionPreference = 'Stop'
Add-Type -Namespace Nearhand -Name User32 -MemberDefinition @'
[DllImport("user32.dll")] public static extern bool LockWorkStation();
'@

if (-not [Nearhand.User32]::LockWorkStation()) {
  throw 'LockWorkStation failed. The agent must run on the interactive desktop.'
}
