const OPEN_LICENCE =
  /^https?:\/\/creativecommons\.org\/(publicdomain\/(?:mark|zero)|licenses\/by(?:-sa)?)\/(\d\.\d)(?:\/[\w./-]*)?$/;

const NAMES: Record<string, string> = {
  'publicdomain/mark': 'Public Domain Mark',
  'publicdomain/zero': 'CC0',
  'licenses/by': 'CC BY',
  'licenses/by-sa': 'CC BY-SA',
};

/** The name of the licence at this address, if it lets anyone show the work. */
export function openLicenceName(url: string): string | undefined {
  const [, kind, version] = OPEN_LICENCE.exec(url) ?? [];
  return kind && `${NAMES[kind]} ${version}`;
}
