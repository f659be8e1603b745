$ErrorActionPreference = 'Stop'
Add-Type -LiteralPath (Join-Path $PSScriptRoot 'OutputVolume.cs')

[OutputVolume]::SetVolume([int]$env:NEARHAND_LEVEL_PERCENT, $env:NEARHAND_IS_MUTED -eq 'true')
