$ErrorActionPreference = 'Stop'
Add-Type -AssemblyName System.Device

$watcher = [System.Device.Location.GeoCoordinateWatcher]::new('High')
$watcher.Start()

$deadline = (Get-Date).AddSeconds(15)
while ($watcher.Position.Location.IsUnknown) {
  if ($watcher.Permission -eq 'Denied') { throw 'Location access is off in Windows settings.' }
  if ((Get-Date) -gt $deadline) { throw 'The location service returned no fix in 15 s.' }
  Start-Sleep -Milliseconds 200
}

$position = $watcher.Position
[string]::Format(
  [cultureinfo]::InvariantCulture,
  '{0:F6} {1:F6} {2:F0} {3:o}',
  $position.Location.Latitude,
  $position.Location.Longitude,
  $position.Location.HorizontalAccuracy,
  $position.Timestamp
)
