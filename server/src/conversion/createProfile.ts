import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * The only URL schemes that LibreOffice can open. It fetches the linked pictures of a DOC file
 * despite `BlockUntrustedRefererLinks`, so the profile removes every network provider.
 */
const LOCAL_CONTENT_PROVIDERS = {
  file: 'FileContentProvider',
  'vnd.sun.star.expand': 'ExpandContentProvider',
  'vnd.sun.star.hier': 'HierarchyContentProvider',
  'vnd.sun.star.pkg': 'PackageContentProvider',
  'vnd.sun.star.tdoc': 'TransientDocumentsContentProvider',
  'vnd.sun.star.zip': 'PackageContentProvider',
};

function formatProperty(name: string, value: string | number | boolean): string {
  return `<prop oor:name="${name}" oor:op="fuse"><value>${String(value)}</value></prop>`;
}

const PROVIDER_NODES = Object.entries(LOCAL_CONTENT_PROVIDERS).map(
  ([scheme, serviceName]) => `<node oor:name="${scheme}" oor:op="replace">
    ${formatProperty('ServiceName', `com.sun.star.ucb.${serviceName}`)}
    ${formatProperty('URLTemplate', scheme)}
    ${formatProperty('Arguments', '')}
  </node>`,
);

const NEVER_UPDATE_LINKS = 2;

/** A profile last used by an older version starts graphics self-tests, which triple a job's time. */
const LAST_USED_VERSION = '999.0';

const SETTINGS = `<oor:items xmlns:oor="http://openoffice.org/2001/registry">
  <item oor:path="/org.openoffice.Office.Common/Security/Scripting">
    ${formatProperty('DisableMacrosExecution', true)}
    ${formatProperty('BlockUntrustedRefererLinks', true)}
  </item>
  <item oor:path="/org.openoffice.Office.Writer/Content/Update">
    ${formatProperty('Link', NEVER_UPDATE_LINKS)}
  </item>
  <item oor:path="/org.openoffice.Setup/Product">
    ${formatProperty('ooSetupLastVersion', LAST_USED_VERSION)}
  </item>
  <item oor:path="/org.openoffice.ucb.Configuration/ContentProviders/Local/SecondaryKeys">
    <node oor:name="Office" oor:op="replace">
      <node oor:name="ProviderData">${PROVIDER_NODES.join('')}</node>
    </node>
  </item>
</oor:items>`;

/** Writes a LibreOffice user profile that runs no macros and loads no linked content. */
export async function createProfile(profileDirectory: string): Promise<void> {
  const userDirectory = path.join(profileDirectory, 'user');
  await mkdir(userDirectory, { recursive: true });
  await writeFile(path.join(userDirectory, 'registrymodifications.xcu'), SETTINGS);
}
