import { DeviceEventEmitter, NativeModules } from 'react-native';
import { listFiles, readText } from './projectFiles';

describe('react-native-tcp-socket', () => {
  let socket;
  let onData;

  function emitNativeData(base64) {
    DeviceEventEmitter.emit('data', { id: socket._id, data: base64 });
  }

  beforeEach(() => {
    // The library reads its native module on import.
    NativeModules.TcpSockets = { addListener: jest.fn(), removeListeners: jest.fn() };
    const { Socket } = require('react-native-tcp-socket');
    onData = jest.fn();
    socket = new Socket().on('data', onData);
  });

  afterEach(() => {
    DeviceEventEmitter.removeAllListeners();
  });

  test('passes received base64 through without decoding it', () => {
    // Decoding and re-encoding would normalize the unused trailing bits, giving "YQ==".
    const nonCanonicalBase64 = 'YR==';
    socket.setEncoding('base64');

    emitNativeData(nonCanonicalBase64);

    expect(onData.mock.calls).toEqual([[nonCanonicalBase64]]);
  });

  test.each([
    ['YQ==', 1],
    ['YWI=', 2],
    ['YWJj', 3],
  ])('counts %s as %i in bytesRead', (base64, expectedByteCount) => {
    socket.setEncoding('base64');

    emitNativeData(base64);

    expect(socket.bytesRead).toBe(expectedByteCount);
  });

  test('does not scan written base64 in JavaScript', () => {
    expect(readText('node_modules/react-native-tcp-socket/src/Socket.js')).not.toContain(
      'BASE64_REGEX',
    );
  });

  test("runs its iOS methods on the socket delegates' queue", () => {
    expect(readText('node_modules/react-native-tcp-socket/ios/TcpSockets.m')).toMatch(
      /methodQueue \{\s+return dispatch_get_main_queue\(\);/,
    );
  });

  test('still decodes data for another encoding', () => {
    socket.setEncoding('utf8');

    emitNativeData('YWJj');

    expect(onData.mock.calls).toEqual([['abc']]);
  });
});

describe('react-native-compressor', () => {
  const PACKAGE_DIRECTORY = 'node_modules/react-native-compressor';

  test('never sets a location on the Android output video', () => {
    const callerPaths = listFiles(`${PACKAGE_DIRECTORY}/android/src/main/java`).filter((filePath) =>
      /(?<!fun )setLocation\(/.test(readText(filePath)),
    );

    expect(callerPaths).toEqual([]);
  });

  test('links no MP3 library on Android', () => {
    expect(readText(`${PACKAGE_DIRECTORY}/android/build.gradle`)).not.toMatch(
      /TAndroidLame|jlayer/,
    );
  });

  test('deletes the partial Android output on failure and on cancel', () => {
    const source = readText(
      `${PACKAGE_DIRECTORY}/android/src/main/java/com/reactnativecompressor/Utils/Utils.kt`,
    );

    expect(source.match(/File\(destinationPath\)\.delete\(\)/g)).toHaveLength(2);
  });

  test('never copies source metadata to the iOS output video', () => {
    expect(readText(`${PACKAGE_DIRECTORY}/ios/Video/VideoMain.swift`)).not.toContain(
      'exporter.metadata',
    );
  });
});

describe('react-native-image-picker', () => {
  const IOS_SOURCE_PATH = 'node_modules/react-native-image-picker/ios/ImagePickerManager.mm';

  test('copies a picked Android file once', () => {
    const source = readText(
      'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    );

    expect(source.match(/[=] getAppSpecificStorageUri\(/g)).toHaveLength(1);
  });

  test('skips an iOS photo or video that failed to load', () => {
    const nilCheckPattern = /loadFileRepresentationForTypeIdentifier:.*\s+if \(url == nil\)/g;

    expect(readText(IOS_SOURCE_PATH).match(nilCheckPattern)).toHaveLength(2);
  });

  test('does not name the copy of an iOS video after its source', () => {
    expect(readText(IOS_SOURCE_PATH)).not.toContain('fileName = [url lastPathComponent]');
  });
});

describe('react-native-vision-camera', () => {
  test('reports the Android cameras once CameraX is initialized', () => {
    const source = readText(
      'node_modules/react-native-vision-camera/android/src/main/java/com/mrousavy/camera/react/CameraDevicesManager.kt',
    );

    expect(source).toMatch(/getInstanceAsync[^}]*sendAvailableDevicesChangedEvent\(\)/);
  });
});

describe('react-native-share', () => {
  test('reports the chosen Android target through an implicit broadcast', () => {
    const receiverPath =
      'node_modules/react-native-share/android/src/main/java/cl/json/social/TargetChosenReceiver.java';

    expect(readText(receiverPath)).not.toContain('intent.setClass(');
  });
});
