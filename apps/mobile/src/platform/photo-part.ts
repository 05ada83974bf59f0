/** A photo on the device as a part of a form. React Native reads the file as it sends it. */
export async function photoPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
