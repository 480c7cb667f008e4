import {createPdf} from '../pdf';

test.each([
  ['Remplacer le filtre à eau', 'Remplacer-le-filtre-a-eau'],
  ['On/off', 'On-off'],
  ['フィルター交換', 'Stepwright'],
  ['A1', 'Stepwright-A1'],
])('names the PDF of "%s" %s and returns its file URL', async (title, expectedName) => {
  const generatePDF = async ({fileName}) => ({filePath: `/cache/${fileName}.pdf`});

  const uri = await createPdf({generatePDF}).create({html: '<p></p>', fileName: title});

  expect(uri).toBe(`file:///cache/${expectedName}.pdf`);
});
