$ErrorActionPreference = 'Stop'
Add-Type -LiteralPath (Join-Path $PSScriptRoot 'OutputVolume.cs')

'{0} {1}' -f [OutputVolume]::GetLevelPercent(), [OutputVolume]::IsMuted()
