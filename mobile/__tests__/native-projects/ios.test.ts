import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';

import { name as appName } from '../../app.json';
import reactNativeConfig from '../../react-native.config';

const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');
const PACKAGE_DIRECTORY = '../../node_modules';

function readText(relativePath: string) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const info = plist.parse(readText('Beatline/Info.plist'));

describe('Info.plist', () => {
  test('declares only the location background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['location']);
  });

  test('keeps App Transport Security on', () => {
    expect(info.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  test('locks the app to portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('registers the fonts of the icon package', () => {
    const fontDirectory = `${PACKAGE_DIRECTORY}/@react-native-vector-icons/material-icons/fonts`;

    expect(info.UIAppFonts).toEqual(readdirSync(path.join(IOS_DIRECTORY, fontDirectory)));
  });
});

describe('permissions', () => {
  const handlerList = readText('Podfile').match(/setup_permissions\(\[(.*?)\]\)/s)?.[1];
  const handlerNames: string[] = handlerList?.match(/\w+/g) ?? [];

  function getUsageKeys(handlerName: string): string[] {
    const source = readText(
      `${PACKAGE_DIRECTORY}/react-native-permissions/ios/${handlerName}/RNPermissionHandler${handlerName}.mm`,
    );
    return source.match(/NS\w+UsageDescription\w*/g) ?? [];
  }

  test('the Podfile sets up each permission handler that the app uses', () => {
    expect(handlerNames).toEqual([
      'Camera',
      'LocationAccuracy',
      'LocationAlways',
      'LocationWhenInUse',
      'Notifications',
      'PhotoLibrary',
    ]);
  });

  test.each(handlerNames.flatMap(getUsageKeys))('Info.plist has a value for %s', key => {
    expect(info[key]).toBeTruthy();
  });
});

describe('privacy', () => {
  const privacyManifest = plist.parse(readText('Beatline/PrivacyInfo.xcprivacy'));

  test.each(['PreciseLocation', 'PhotosorVideos', 'UserID'])('the manifest declares %s', type => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    );
  });

  test('the manifest is copied into the app', () => {
    const project = readText('Beatline.xcodeproj/project.pbxproj');

    expect(project).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });

  test.each(['documentDirectory', 'applicationSupportDirectory'])('%s has no backup', name => {
    expect(readText('Beatline/AppDelegate.swift')).toContain(`excludeFromBackup(.${name})`);
  });

  test('the package that contains ML Kit is not linked', () => {
    const dependency = reactNativeConfig.dependencies['react-native-vision-camera-barcode-scanner'];

    expect(dependency.platforms.ios).toBeNull();
  });
});

describe('assets', () => {
  test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('%s has its image files', name => {
    const directory = `Beatline/Images.xcassets/${name}`;
    const { images }: { images: { filename: string }[] } = JSON.parse(
      readText(`${directory}/Contents.json`),
    );

    const missingImages = images.filter(
      ({ filename }) => !existsSync(path.join(IOS_DIRECTORY, directory, filename)),
    );

    expect(images).not.toHaveLength(0);
    expect(missingImages).toEqual([]);
  });

  test('the launch screen is well-formed XML', () => {
    expect(XMLValidator.validate(readText('Beatline/LaunchScreen.storyboard'))).toBe(true);
  });
});

test('the app delegate renders the component that index.js registers', () => {
  expect(readText('Beatline/AppDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

test('the installed geolocation package does not pause on a stationary phone', () => {
  const source = readText(
    `${PACKAGE_DIRECTORY}/@react-native-community/geolocation/ios/RNCGeolocation.mm`,
  );

  expect(source).toContain('pausesLocationUpdatesAutomatically = NO');
});
