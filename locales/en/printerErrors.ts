/** For each printer error code, what happened and what the user can do. */
export default {
  outOfPaper: { reason: 'Out of paper', advice: 'Load a roll.' },
  coverOpen: { reason: 'Cover open', advice: 'Close it firmly.' },
  overheated: { reason: 'The printer is too hot', advice: 'Let it cool for a minute.' },
  lowBattery: { reason: 'Low battery', advice: 'Charge the printer.' },
  poweredOff: {
    reason: 'Bluetooth is off',
    advice:
      'Turn on Bluetooth in Settings to reach your printer. You can still create and preview prints.',
  },
  permissionDenied: {
    reason: 'Bluetooth permission needed',
    advice:
      'Slipwise uses Bluetooth only to reach your printer. Allow it in Settings, where it may be called Nearby devices or Location. You can still create and preview prints.',
  },
  locationOff: {
    reason: 'Location is off',
    advice:
      'This version of Android finds Bluetooth devices only while Location is on. Slipwise never reads where you are.',
  },
  unsupported: {
    reason: 'Bluetooth is not available',
    advice:
      'This device cannot connect to a pocket printer. You can still create and preview prints.',
  },
  appTerminated: {
    reason: 'Slipwise closed while printing',
    advice: 'Check the paper before you retry.',
  },
  cancelled: { reason: 'Printing was stopped', advice: 'Retry to print it.' },
  connectionFailed: {
    reason: 'Could not connect',
    advice: 'Switch the printer on and move closer.',
  },
  deviceNotFound: { reason: 'Printer not found', advice: 'Switch it on and scan again.' },
  disconnected: { reason: 'The printer disconnected', advice: 'Charge it and keep it close.' },
  mtuTooSmall: {
    reason: 'The connection is too limited for this printer',
    advice: 'Restart the printer and reconnect.',
  },
  noResponse: { reason: 'The printer is not responding', advice: 'Switch it off and on again.' },
  protocolMismatch: {
    reason: 'This device is a different model',
    advice: 'Check its label and try again.',
  },
  rejected: { reason: 'The printer refused this print', advice: 'Check its paper and battery.' },
  unknown: { reason: 'Something went wrong', advice: 'Please try again.' },
};
