import { XML } from 'expo/config-plugins';

export interface XmlElement {
  tag: string;
  /** Keys omit the `android:` prefix. */
  attributes: Record<string, string>;
  descendants: XmlElement[];
}

type ParsedElement = { $?: Record<string, string> } & Record<string, unknown>;

function convertElement(tag: string, { $ = {}, ...children }: ParsedElement): XmlElement {
  const childElements = Object.entries(children).flatMap(([childTag, elements]) =>
    (elements as ParsedElement[]).map((element) => convertElement(childTag, element)),
  );
  return {
    tag,
    attributes: Object.fromEntries(
      Object.entries($).map(([name, value]) => [name.replace('android:', ''), value]),
    ),
    descendants: childElements.flatMap((child) => [child, ...child.descendants]),
  };
}

/** Returns every element below the root of an XML file that has no text nodes. */
export async function readXmlElements(filePath: string): Promise<XmlElement[]> {
  const document = await XML.readXMLAsync({ path: filePath });
  return convertElement('', Object.values(document)[0] as ParsedElement).descendants;
}

export function findElement(elements: XmlElement[], tag: string, nameSuffix = ''): XmlElement {
  const element = elements.find(
    (candidate) => candidate.tag === tag && (candidate.attributes.name ?? '').endsWith(nameSuffix),
  );
  if (element === undefined) throw new Error(`No <${tag}> has a name ending in "${nameSuffix}"`);
  return element;
}

export function isRemoved(element: XmlElement): boolean {
  return element.attributes['tools:node'] === 'remove';
}

/** Returns the last segment of each element's name, sorted. */
export function getShortNames(elements: XmlElement[]): string[] {
  return elements.map(({ attributes }) => (attributes.name ?? '').replace(/.*\./, '')).sort();
}

export function getRequestedPermissions(elements: XmlElement[]): string[] {
  return getShortNames(
    elements.filter((element) => element.tag === 'uses-permission' && !isRemoved(element)),
  );
}

/** A component is treated as exported unless it opts out. */
export function getExportedComponents(elements: XmlElement[]): string[] {
  return getShortNames(
    elements
      .filter(({ tag }) => /^(activity|activity-alias|service|receiver|provider)$/.test(tag))
      .filter((element) => element.attributes.exported !== 'false' && !isRemoved(element)),
  );
}
