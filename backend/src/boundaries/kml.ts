import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { Refusal } from '../../../domain/refusal';
import { orRefuse } from '../geo-files/unzip';
import { featuresIn } from './geojson';

const styling = /^(styleUrl|styleHash|visibility|(stroke|fill|icon|label)(-.+)?)$/;

const damaged = () => new Refusal('kml_damaged', 'The KML file is damaged or cut short. Export it again.');

/** The parser logs whatever has no handler. It recovers from warnings and errors, such as a bare ampersand. */
const errorHandler = {
  warning() {},
  error() {},
  fatalError() {
    throw damaged();
  },
};

/** togeojson quietly leaves out any point that it cannot read, which would change the field's shape. */
function tidyCoordinates(element: Element) {
  const points = (element.textContent ?? '').trim().replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  const isPoint = (point: string) => {
    const numbers = point.split(',').map((number) => Number(number || NaN));
    return numbers.length <= 3 && Number.isFinite(numbers[0]) && Number.isFinite(numbers[1]);
  };
  if (points && !points.split(' ').every(isPoint)) throw damaged();
  element.textContent = points;
}

function readPlacemarks(text: string) {
  const plain = text.replace(/<(\/?)kml:/g, '<$1');
  // The parser forgives a file that stops half way, and the fields after that point would go missing unseen.
  if (!plain.includes('</kml>')) throw damaged();
  const document = new DOMParser({ errorHandler }).parseFromString(plain, 'text/xml');
  Array.from(document.getElementsByTagName('coordinates')).forEach(tidyCoordinates);
  return featuresIn(kml(document))
    .filter(({ properties }) => properties['@geometry-type'] !== 'groundoverlay')
    .map(({ boundary, properties }) => ({
      boundary,
      properties: Object.fromEntries(Object.entries(properties).filter(([name]) => !styling.test(name))),
    }));
}

export const readKml = (text: string) => orRefuse(() => readPlacemarks(text), damaged);
