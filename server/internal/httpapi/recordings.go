package httpapi

import (
	"context"
	"io"
	"strconv"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/note"
)

func (s *Server) StartRecording(ctx context.Context, request generated.StartRecordingRequestObject) (generated.StartRecordingResponseObject, error) {
	recording, err := s.Notes.StartRecording(ctx, getUserID(ctx), request.ID, getValue(request.Body.Title))
	return generated.StartRecording200JSONResponse(toRecording(recording)), err
}

func (s *Server) AppendRecordingAudio(ctx context.Context, request generated.AppendRecordingAudioRequestObject) (generated.AppendRecordingAudioResponseObject, error) {
	pcm, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	recording, err := s.Notes.AppendAudio(ctx, getUserID(ctx), request.ID, request.Params.Offset, pcm)
	return generated.AppendRecordingAudio200JSONResponse(toRecording(recording)), err
}

func (s *Server) StopRecording(ctx context.Context, request generated.StopRecordingRequestObject) (generated.StopRecordingResponseObject, error) {
	recording, err := s.Notes.StopRecording(ctx, getUserID(ctx), request.ID, request.Body.TotalBytes, request.Body.GenerateMinutes)
	return generated.StopRecording200JSONResponse(toRecording(recording)), err
}

func (s *Server) ImportRecording(ctx context.Context, request generated.ImportRecordingRequestObject) (generated.ImportRecordingResponseObject, error) {
	recording, err := s.Notes.ImportRecording(ctx, getUserID(ctx), request.ID, request.Body.FileID, getValue(request.Body.Title))
	return generated.ImportRecording200JSONResponse(toRecording(recording)), err
}

func (s *Server) RetryRecording(ctx context.Context, request generated.RetryRecordingRequestObject) (generated.RetryRecordingResponseObject, error) {
	recording, err := s.Notes.RetryRecording(ctx, getUserID(ctx), request.ID)
	return generated.RetryRecording200JSONResponse(toRecording(recording)), err
}

func (s *Server) RequestMinutes(ctx context.Context, request generated.RequestMinutesRequestObject) (generated.RequestMinutesResponseObject, error) {
	recording, err := s.Notes.RequestMinutes(ctx, getUserID(ctx), request.ID)
	return generated.RequestMinutes200JSONResponse(toRecording(recording)), err
}

func (s *Server) GetTranscript(ctx context.Context, request generated.GetTranscriptRequestObject) (generated.GetTranscriptResponseObject, error) {
	transcript, err := s.Notes.GetTranscript(ctx, getUserID(ctx), request.ID, getValue(request.Params.FromMs))
	return generated.GetTranscript200JSONResponse{
		Recording:   toRecording(transcript.Recording),
		Speakers:    convertAll(transcript.Speakers, toSpeaker),
		Segments:    convertAll(transcript.Segments, toSegment),
		PendingText: transcript.Recording.Tail.PendingText,
	}, err
}

func (s *Server) RenameSpeaker(ctx context.Context, request generated.RenameSpeakerRequestObject) (generated.RenameSpeakerResponseObject, error) {
	err := s.Notes.RenameSpeaker(ctx, getUserID(ctx), request.ID, parseSpeakerID(request.Speaker), request.Body.Name)
	return generated.RenameSpeaker204Response{}, err
}

func (s *Server) MergeSpeaker(ctx context.Context, request generated.MergeSpeakerRequestObject) (generated.MergeSpeakerResponseObject, error) {
	err := s.Notes.MergeSpeaker(ctx, getUserID(ctx), request.ID, parseSpeakerID(request.Speaker), parseSpeakerID(request.Body.Into))
	return generated.MergeSpeaker204Response{}, err
}

func (s *Server) CorrectSegment(ctx context.Context, request generated.CorrectSegmentRequestObject) (generated.CorrectSegmentResponseObject, error) {
	correction := note.Correction{Text: request.Body.Text, SpeakerID: toOptional(parseSpeakerID(getValue(request.Body.Speaker)))}
	err := s.Notes.CorrectSegment(ctx, getUserID(ctx), request.ID, request.StartMs, correction)
	return generated.CorrectSegment204Response{}, err
}

// parseSpeakerID returns 0 for an absent ID. The contract admits only digits.
func parseSpeakerID(text generated.SpeakerID) int {
	speakerID, _ := strconv.Atoi(text)
	return speakerID
}

func toRecording(recording note.Recording) generated.Recording {
	return generated.Recording{
		Status:              generated.RecordingStatus(recording.Status),
		ReceivedBytes:       recording.ReceivedBytes,
		DurationMs:          recording.GetDurationMs(),
		LimitReached:        recording.ReceivedBytes >= note.MaxRecordingBytes,
		TranscriptionFailed: recording.TranscriptionFailed,
		AudioStatus:         generated.RecordingAudioStatus(recording.AudioStatus),
		MinutesStatus:       generated.MinutesStatus(recording.MinutesStatus),
	}
}

func toSpeaker(speaker note.Speaker) generated.Speaker {
	return generated.Speaker{ID: strconv.Itoa(speaker.ID), Number: speaker.Number, Name: speaker.Name}
}

func toSegment(segment note.Segment) generated.Segment {
	return generated.Segment{Speaker: strconv.Itoa(segment.SpeakerID), StartMs: segment.StartMs, EndMs: segment.EndMs, Text: segment.Text}
}
