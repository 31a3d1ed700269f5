import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { name as appName } from '../../app.json';

const ANDROID_DIRECTORY = path.resolve(__dirname, '../../android');
const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'app/src/main/res';

type XmlElement = Record<string, string>;

function readText(relativePath: string) {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

function parseXml(relativePath: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(relativePath));
}

function findByName(elements: XmlElement | XmlElement[], name: string) {
  return [elements].flat().find(element => element['android:name'].endsWith(name));
}

function findMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Names that start with abc_ belong to AppCompat. */
function isAppResource(reference: string) {
  return !reference.includes('/abc_');
}

describe('manifest', () => {
  const { manifest } = parseXml(MANIFEST_PATH);
  const { application } = manifest;

  test('requests exactly the permissions that the app uses', () => {
    const declarations: XmlElement[] = manifest['uses-permission'];
    const permissions = declarations
      .filter(permission => permission['tools:node'] !== 'remove')
      .map(permission => permission['android:name'].replace('android.permission.', ''));

    expect(permissions).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('overrides the foreground service type with location', () => {
    expect(findByName(application.service, 'app.notifee.core.ForegroundService')).toMatchObject({
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('removes the metrics transport of ML Kit', () => {
    const service = findByName(application.service, '.TransportBackendDiscovery');

    expect(service?.['tools:node']).toBe('remove');
  });

  test('takes the Maps key from a placeholder', () => {
    const metadata = findByName(application['meta-data'], 'com.google.android.geo.API_KEY');

    expect(metadata?.['android:value']).toBe('${mapsApiKey}');
  });

  test('leaves cleartext traffic to the build type', () => {
    expect(application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  });

  test('disables backup', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('locks the activity to portrait', () => {
    expect(application.activity['android:screenOrientation']).toBe('portrait');
  });
});

describe('resources', () => {
  const resourcePaths = readdirSync(path.join(ANDROID_DIRECTORY, RESOURCE_DIRECTORY), {
    encoding: 'utf8',
    recursive: true,
  }).map(name => path.join(RESOURCE_DIRECTORY, name));
  const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(name => name.endsWith('.xml'))];
  const allXml = xmlPaths.map(readText).join('\n');

  function isResourceDefined(reference: string) {
    const [type, name] = reference.split('/');
    const filePattern = new RegExp(`${type}[-\\w]*[/\\\\]${name}\\.`);
    return (
      allXml.includes(`<${type} name="${name}"`) ||
      resourcePaths.some(resourcePath => filePattern.test(resourcePath))
    );
  }

  test('are well-formed XML', () => {
    expect(xmlPaths.filter(name => XMLValidator.validate(readText(name)) !== true)).toEqual([]);
  });

  test.each([...new Set(findMatches(allXml, /[">]@(\w+\/\w+)/g))].filter(isAppResource))(
    'define %s',
    reference => {
      expect(isResourceDefined(reference)).toBe(true);
    },
  );

  test('define the notification icon that the adapter names', () => {
    const source = readText('../src/device/native/notifications/notificationsAdapter.ts');
    const [iconName] = findMatches(source, /smallIcon: '(\w+)'/g);

    expect(isResourceDefined(`drawable/${iconName}`)).toBe(true);
  });

  test.each(['cloud-backup', 'device-transfer'])('exclude app data from %s', section => {
    const rules = parseXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);

    const exclusions: XmlElement[] = rules['data-extraction-rules'][section].exclude;
    const domains = exclusions.map(exclusion => exclusion.domain);

    expect(domains).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
  });
});

describe('Gradle scripts', () => {
  test.each(['settings.gradle', 'app/build.gradle'])('relative paths in %s exist', scriptPath => {
    const scriptDirectory = path.dirname(path.join(ANDROID_DIRECTORY, scriptPath));

    const relativePaths = findMatches(readText(scriptPath), /"(\.\.\/[^"]+)"/g);

    expect(relativePaths).not.toHaveLength(0);
    expect(relativePaths.filter(name => !existsSync(path.join(scriptDirectory, name)))).toEqual([]);
  });

  test('the release build type uses the release key', () => {
    expect(readText('app/build.gradle')).toMatch(
      /release \{\s+signingConfig signingConfigs.release/,
    );
  });

  test('a release build requires every property that the script reads', () => {
    const script = readText('app/build.gradle');

    const readProperties = findMatches(script, /findProperty\("(\w+)"\)/g);
    const requiredProperties = findMatches(script, /^ +"(BEATLINE_\w+)",$/gm);

    expect(readProperties).toContain('BEATLINE_MAPS_API_KEY');
    expect(requiredProperties.sort()).toEqual(readProperties.sort());
  });
});

test('the activity renders the component that index.js registers', () => {
  const source = readText('app/src/main/java/com/beatline/app/MainActivity.kt');

  expect(source).toContain(`getMainComponentName(): String = "${appName}"`);
});
