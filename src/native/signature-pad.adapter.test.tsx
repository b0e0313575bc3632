import { fireEvent, render, screen } from '@testing-library/react-native';
import { SignaturePad } from './signature-pad.adapter';

function drawStroke(stroke: string) {
  fireEvent(screen.getByTestId('signature-page'), 'stroke', stroke);
}

it('reports the decoded SVG after a stroke', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);
  drawStroke('<path/>');
  expect(onChange).toHaveBeenCalledWith('<svg><path/></svg>');
});

it('keeps the drawing when the parent renders again', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={jest.fn()} />);
  drawStroke('<path/>');
  screen.rerender(<SignaturePad onChange={onChange} />);
  drawStroke('<circle/>');
  expect(onChange).toHaveBeenCalledWith('<svg><path/><circle/></svg>');
});
