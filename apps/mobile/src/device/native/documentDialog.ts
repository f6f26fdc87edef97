import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The library rejects when the user cancels a dialog. This resolves to null instead. */
export async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
