import ExcelJS from 'exceljs';

/** Each sheet by name, as another library reads it: its notice, and its rows as objects by column head. */
export async function readWorkbook(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  return Object.fromEntries(
    workbook.worksheets.map((sheet) => {
      const lines = sheet.getSheetValues().filter((values) => values?.length > 0);
      const notice = lines[0].length === 2 ? lines.shift()[1] : undefined;
      const [heads, ...body] = lines;
      const rows = body.map((values) =>
        Object.fromEntries(heads.flatMap((head, column) => [[head, values[column]]])),
      );
      return [sheet.name, { notice, rows }];
    }),
  );
}
