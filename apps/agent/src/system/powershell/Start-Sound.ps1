$ErrorActionPreference = 'Stop'

[System.Media.SoundPlayer]::new($env:NEARHAND_SOUND_PATH).PlaySync()
