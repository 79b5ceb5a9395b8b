export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Each style's place in `cellXfs` below. */
export const STYLE_OF = {
  number: 0,
  text: 1,
  money: 2,
  date: 3,
  time: 4,
  header: 5,
  figureHeader: 6,
  numberTotal: 7,
  moneyTotal: 8,
};

// The built-in formats 49, 4, 14 and 22 are text, 1,249.50, a date and a time, in the reader's locale.
// Text is indented, or it would touch a figure on its left.
const STYLES = `${XML_DECLARATION}
  <styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="9">
      <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
      <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1">
        <alignment horizontal="left" indent="1"/>
      </xf>
      <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="14" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="22" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1">
        <alignment horizontal="left" indent="1"/>
      </xf>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1" applyAlignment="1">
        <alignment horizontal="right"/>
      </xf>
      <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
      <xf numFmtId="4" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;

export interface Sheet {
  /** At most 31 characters, none of which needs escaping. */
  name: string;
  /** It is repeated on each printed page. */
  hasHeaderRow: boolean;
  xml: AsyncIterable<string> | string[];
}

export function pathOfSheet(index: number): string {
  return `xl/worksheets/sheet${index + 1}.xml`;
}

/** By path, all that a workbook needs besides its sheets. */
export function workbookParts(sheets: Sheet[]): Record<string, string> {
  const types = sheets.map(
    (_, index) =>
      `<Override PartName="/${pathOfSheet(index)}" ContentType="${PART_TYPE}.worksheet+xml"/>`,
  );
  const tabs = sheets.map(
    ({ name }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const relations = sheets.map(
    (_, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`,
  );
  const printTitles = sheets.map(({ name, hasHeaderRow }, index) =>
    hasHeaderRow
      ? `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${name}'!$1:$1</definedName>`
      : '',
  );

  return {
    '[Content_Types].xml': `${XML_DECLARATION}
      <Types xmlns="${PACKAGE}/content-types">
        <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
        <Default Extension="xml" ContentType="application/xml"/>
        <Override PartName="/xl/workbook.xml" ContentType="${PART_TYPE}.sheet.main+xml"/>
        <Override PartName="/xl/styles.xml" ContentType="${PART_TYPE}.styles+xml"/>
        ${types.join('')}
      </Types>`,
    '_rels/.rels': `${XML_DECLARATION}
      <Relationships xmlns="${PACKAGE}/relationships">
        <Relationship Id="rId1" Type="${RELATIONS}/officeDocument" Target="xl/workbook.xml"/>
      </Relationships>`,
    'xl/workbook.xml': `${XML_DECLARATION}
      <workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONS}">
        <bookViews><workbookView/></bookViews>
        <sheets>${tabs.join('')}</sheets>
        <definedNames>${printTitles.join('')}</definedNames>
      </workbook>`,
    'xl/_rels/workbook.xml.rels': `${XML_DECLARATION}
      <Relationships xmlns="${PACKAGE}/relationships">
        ${relations.join('')}
        <Relationship Id="rId${sheets.length + 1}" Type="${RELATIONS}/styles" Target="styles.xml"/>
      </Relationships>`,
    'xl/styles.xml': STYLES,
  };
}
