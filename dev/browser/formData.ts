interface NativeFilePart {
  uri: string;
  name: string;
}

function isNativeFilePart(value: unknown): value is NativeFilePart {
  return typeof value === 'object' && value !== null && 'uri' in value;
}

/** Lets the browser's FormData take React Native's file parts, whose `uri` is an object URL here. */
export function supportNativeFileParts(): void {
  const blobsByUrl = new Map<string, Blob>();
  const { createObjectURL } = URL;
  const { append } = FormData.prototype;

  URL.createObjectURL = (source) => {
    const url = createObjectURL(source);
    if (source instanceof Blob) blobsByUrl.set(url, source);
    return url;
  };

  FormData.prototype.append = function appendPart(name: string, ...part: unknown[]): void {
    const [value] = part;
    const browserPart = isNativeFilePart(value) ? [blobsByUrl.get(value.uri), value.name] : part;
    Reflect.apply(append, this, [name, ...browserPart]);
  };
}
