import { interpretJavaScript } from "../interpreters/javascript";
import { serveInterpreter } from "./serveInterpreter";

serveInterpreter(() => interpretJavaScript);
