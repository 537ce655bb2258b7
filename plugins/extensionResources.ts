import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { IOSConfig, withFinalizedMod, withXcodeProject } from 'expo/config-plugins';

import { IOS_WIDGETS } from '../constants/widgets';
import { widgetMessages } from '../locales/widgets';

/** The target and the folder that expo-widgets makes. */
export const EXTENSION = 'ExpoWidgetsTarget';

const MANIFEST = 'PrivacyInfo.xcprivacy';
const stringsFile = (language: string): string => `${language}.lproj/Localizable.strings`;
const FILES = [MANIFEST, ...Object.keys(widgetMessages).map(stringsFile)];

/** WidgetKit looks up the picker's English texts as keys. */
function translations({ picker }: typeof widgetMessages.en): string {
  const lines = (Object.keys(IOS_WIDGETS) as (keyof typeof IOS_WIDGETS)[]).flatMap((widget) =>
    (['name', 'description'] as const).map(
      (key) => `"${widgetMessages.en.picker[widget][key]}" = "${picker[widget][key]}";\n`,
    ),
  );
  return lines.join('');
}

/** expo-widgets gives its extension no resources. It needs the app's privacy manifest, and the picker's texts. */
export function withExtensionResources(config: ExpoConfig): ExpoConfig {
  const listed = withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const groupName = `${EXTENSION}Resources`;
    if (project.pbxGroupByName(groupName)) return mod;
    const group = project.addPbxGroup(FILES, groupName, EXTENSION);
    project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
    const [target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION);
    project.addBuildPhase(FILES, 'PBXResourcesBuildPhase', 'Resources', target);
    return mod;
  });
  return withFinalizedMod(listed, [
    'ios',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, EXTENSION);
      cpSync(join(IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot), MANIFEST), join(folder, MANIFEST));
      for (const [language, messages] of Object.entries(widgetMessages)) {
        const file = join(folder, stringsFile(language));
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, translations(messages));
      }
      return mod;
    },
  ]);
}
