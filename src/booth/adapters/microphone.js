// Streams microphone samples to JavaScript. File output is never enabled, so no audio is stored.

import { AudioManager, AudioRecorder } from 'react-native-audio-api'

import { createCodedError, ERROR_CODES } from '#shared/error-codes.js'

const BUFFERS_PER_SECOND = 20
const PERMISSION_STATES = { Granted: 'granted', Denied: 'denied', Undetermined: 'undetermined' }

// The `record` category would silence other apps, and without A2DP it would take their Bluetooth output.
const MIXING_SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  iosAllowHaptics: true
}

function createMicrophoneError (cause) {
  return createCodedError({ code: ERROR_CODES.MICROPHONE_UNAVAILABLE, message: `AudioRecorder failed: ${cause.message}` })
}

/** The library resamples to sampleRate, so onSamples always receives that rate. */
function subscribeToSamples ({ sampleRate, onSamples, onError }) {
  const reportFailure = (cause) => onError(createMicrophoneError(cause))
  const checkResult = (result) => result.status === 'error' && reportFailure(result)
  AudioManager.setAudioSessionOptions(MIXING_SESSION)

  const recorder = new AudioRecorder()
  recorder.onError(reportFailure)
  checkResult(recorder.onAudioReady(
    { sampleRate, bufferLength: Math.round(sampleRate / BUFFERS_PER_SECOND), channelCount: 1 },
    ({ buffer }) => onSamples(buffer.getChannelData(0))
  ))
  const startup = recorder.start().then(checkResult, reportFailure)

  return () => {
    recorder.clearOnAudioReady()
    recorder.clearOnError()
    startup.then(() => recorder.stop())
  }
}

export const microphone = {
  fetchPermission: async () => PERMISSION_STATES[await AudioManager.checkRecordingPermissions()],
  requestPermission: async () => PERMISSION_STATES[await AudioManager.requestRecordingPermissions()],
  subscribeToSamples
}
