export async function saveCsv(fileName: string, csv: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(csv)}`;
  link.download = fileName;
  link.click();
}
