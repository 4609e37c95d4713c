import { useWindowDimensions } from 'react-native';
import { Choices } from '../../../shared/exercise/Choices';
import { ListenQuestion } from '../../../shared/exercise/questions/ListenQuestion';
import { TileBoard } from '../../../shared/exercise/tiles/TileBoard';
import { ClockFace } from './ClockFace';

const MIN_HEIGHT_FOR_LARGE_CLOCK = 700;

function PromptClock({ time }) {
  const size = useWindowDimensions().height < MIN_HEIGHT_FOR_LARGE_CLOCK ? 120 : 200;
  return <ClockFace time={time} size={size} style={{ alignSelf: 'center' }} />;
}

function ReadQuestion(props) {
  return (
    <>
      <PromptClock time={props.item.time} />
      <Choices {...props} lang="sq" />
    </>
  );
}

function BuildQuestion({ item, verdict, onChange }) {
  return (
    <>
      <PromptClock time={item.time} />
      <TileBoard words={item.options} disabled={Boolean(verdict)} onChange={onChange} />
    </>
  );
}

function ClockChoices(props) {
  const renderClock = (index, size) => (
    <ClockFace aria-hidden time={props.item.optionTimes[index]} size={size} />
  );
  return <Choices {...props} renderPicture={renderClock} />;
}

const FindQuestion = (props) => <ListenQuestion {...props} AnswerInput={ClockChoices} />;

export const CLOCK_QUESTIONS = {
  readClock: { Question: ReadQuestion, title: () => 'What time is it?' },
  findClock: { Question: FindQuestion, title: () => 'Which clock is it?' },
  build: { Question: BuildQuestion, title: () => 'Tell the time' },
};
