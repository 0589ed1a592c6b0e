import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { createExpoDocuments } from './expo-documents'

const mockGetDocument = jest.fn()

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({
  getDocumentAsync: (options: object) => mockGetDocument(options),
}))

const documents = createExpoDocuments()
const sourceUri = new File(Paths.document, 'strong.csv').uri

beforeEach(() => {
  jest.restoreAllMocks()
  new File(sourceUri).write('Date,Weight')
  mockGetDocument.mockResolvedValue({ canceled: false, assets: [{ uri: sourceUri, name: 'strong.csv' }] })
})

describe('pickDocument', () => {
  it('turns off the library’s own copy', async () => {
    await documents.pickDocument()

    expect(mockGetDocument).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }))
  })

  it('resolves with a readable copy', async () => {
    const document = await documents.pickDocument()

    expect(await documents.readText(document!.uri)).toBe('Date,Weight')
  })

  it('leaves the user’s file on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    await documents.pickDocument()

    expect(new File(sourceUri).exists).toBe(true)
  })

  it('resolves with null on cancellation', async () => {
    mockGetDocument.mockResolvedValue({ canceled: true, assets: null })

    expect(await documents.pickDocument()).toBeNull()
  })

  it('rejects when the file cannot be read', async () => {
    new File(sourceUri).delete()

    await expect(documents.pickDocument()).rejects.toThrow()
  })
})

describe('deletePickedDocument', () => {
  it('deletes the copy', async () => {
    const copy = new File((await documents.pickDocument())!.uri)
    expect(copy.exists).toBe(true)

    await documents.deletePickedDocument()

    expect(copy.exists).toBe(false)
  })
})

describe('readBytes', () => {
  it('reads the requested range', async () => {
    expect(new TextDecoder().decode(await documents.readBytes(sourceUri, 5, 3))).toBe('Wei')
  })
})
