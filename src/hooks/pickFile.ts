import { getDocumentAsync } from 'expo-document-picker';
import { limits } from '../../domain/limits';
import { fileTooLarge } from '../../domain/refusal';
import type { LocalFile } from '../services/device';

/** Lets the user choose a file. Null if they cancel. */
export async function pickFile(type: string | string[] = '*/*'): Promise<LocalFile | null> {
  const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > limits.uploadBytes) throw fileTooLarge();
  return { uri: asset.uri, name: asset.name, mimeType: asset.mimeType || 'application/octet-stream' };
}
