package diarization

import (
	"gonum.org/v1/gonum/floats"
	"gonum.org/v1/gonum/mat"
)

// varianceFloor is added to every variance, so that a covariance matrix is always positive definite.
const varianceFloor = 0.01

// Statistics are the sufficient statistics of a full-covariance Gaussian over feature vectors. Their
// size does not depend on the amount of speech, and those of two sets of frames add up.
type Statistics struct {
	FrameCount float64
	Sum        featureVector
	// ProductSum is the upper triangle of the sum of the vectors' outer products.
	ProductSum [featureCount]featureVector
}

func (s *Statistics) addFrame(vector *featureVector) {
	s.FrameCount++
	for row, value := range vector {
		s.Sum[row] += value
		floats.AddScaled(s.ProductSum[row][row:], value, vector[row:])
	}
}

func combineStatistics(first, second *Statistics) *Statistics {
	union := *first
	union.FrameCount += second.FrameCount
	floats.Add(union.Sum[:], second.Sum[:])
	for row := range union.ProductSum {
		floats.Add(union.ProductSum[row][:], second.ProductSum[row][:])
	}
	return &union
}

func (s *Statistics) factorizeCovariance() *mat.Cholesky {
	covariance := mat.NewSymDense(featureCount, nil)
	for row := range featureCount {
		for column := row; column < featureCount; column++ {
			centered := s.ProductSum[row][column] - s.Sum[row]*s.Sum[column]/s.FrameCount
			covariance.SetSym(row, column, centered/s.FrameCount)
		}
		covariance.SetSym(row, row, covariance.At(row, row)+varianceFloor)
	}
	var factor mat.Cholesky
	factor.Factorize(covariance) // It cannot fail, because of varianceFloor.
	return &factor
}

// computeLogLikelihoods returns the log-likelihood of each frame, up to a constant.
func (s *Statistics) computeLogLikelihoods(frames []*frame) []float64 {
	factor := s.factorizeCovariance()
	var whitening mat.TriDense
	_ = whitening.InverseTri(factor.RawU()) // The only error is ill-conditioning, which varianceFloor prevents.

	deviations := mat.NewDense(len(frames), featureCount, nil)
	for index, speechFrame := range frames {
		floats.AddScaledTo(deviations.RawRowView(index), speechFrame.cepstrum[:], -1/s.FrameCount, s.Sum[:])
	}
	deviations.Mul(deviations, &whitening)

	logDeterminant := factor.LogDet()
	logLikelihoods := make([]float64, len(frames))
	for index := range logLikelihoods {
		whitened := deviations.RawRowView(index)
		logLikelihoods[index] = -(logDeterminant + floats.Dot(whitened, whitened)) / 2
	}
	return logLikelihoods
}
