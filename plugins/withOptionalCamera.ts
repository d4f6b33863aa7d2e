import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** The CAMERA permission implies these features, and Google Play would hide the app from tablets without them. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter((feature) => !CAMERA_FEATURES.includes(feature.$['android:name'])),
      ...CAMERA_FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } })),
    ];
    return modConfig;
  });

export default withOptionalCamera;
