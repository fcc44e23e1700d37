import { uniqBy } from 'es-toolkit';
import { formatTemperature } from '@/constants/format/quantities';
import { LOUT_MANUAL } from '@/constants/manuals';
import { NOTES } from '@/constants/notes';
import { fluidTypeName } from '@/constants/terms';
import { findLout, type DataSet, type Fluid } from '@/src/domain/dataSet';
import { FLUID_TYPES, type FluidType } from '@/src/domain/fluids';
import { columnWidths, drawGrid, headCell, type GridCell } from './grid';
import { Manual } from './Manual';
import { PAPER, STYLES } from './style';
import { labelCell } from './timeCells';

const NAME_WIDTH = 170;
const ROW_HEIGHT = 25;

function drawType(manual: Manual, type: FluidType, fluids: Fluid[]): void {
  const columns = uniqBy(
    fluids.flatMap(({ louts }) => louts),
    LOUT_MANUAL.column,
  );
  const widths = columnWidths(manual, [NAME_WIDTH], columns.length);
  const drawRow = (cells: GridCell[]) => drawGrid(manual, widths, [{ height: ROW_HEIGHT, cells }]);
  const headings = [fluidTypeName(type), ...columns.map(LOUT_MANUAL.column)].map(headCell);

  fluids.forEach((fluid, at) => {
    const turned = manual.makeRoom((at === 0 ? 2 : 1) * ROW_HEIGHT);
    if (turned || at === 0) drawRow(headings);
    const louts = columns.map(
      ({ dilution, variant }) => findLout(fluid, dilution, variant)?.coldest,
    );
    drawRow([
      { text: fluid.name, style: { size: 8.5, align: 'left' } },
      ...louts.map((lout) =>
        labelCell(
          lout === undefined ? '–' : `${formatTemperature(lout)}\n${formatTemperature(lout, 'F')}`,
        ),
      ),
    ]);
  });
  manual.y += 12;
}

/** Every brand's LOUTs, by dilution or speed class. */
export function loutManual(set: DataSet): Manual {
  const manual = new Manual(set.edition, LOUT_MANUAL.title, PAPER.narrow);
  manual.addPage({ title: manual.title, subtitle: LOUT_MANUAL.scope });
  for (const type of FLUID_TYPES) {
    const brands = set.fluids.filter(
      (fluid) => fluid.type === type && !fluid.generic && fluid.louts.length > 0,
    );
    if (brands.length > 0) drawType(manual, type, brands);
  }
  manual.paragraph(`${NOTES['type-i'].topic}. ${NOTES['type-i'].full}`, STYLES.footnote, 0);
  return manual;
}
